import csv

import pytest

from trellis.core.csv_export import build_csv_response


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "\t", "\uff1d"])
def test_text_that_a_spreadsheet_would_evaluate_is_escaped(prefix):
    response = build_csv_response(["Name"], [[f"{prefix}1"]])

    assert list(csv.reader(response.body.decode().splitlines()))[1] == [f"'{prefix}1"]
