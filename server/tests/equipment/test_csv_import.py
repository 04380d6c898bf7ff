import pytest
from sqlalchemy import select

from trellis.core.encryption import hash_token
from trellis.equipment.csv_import import EquipmentEntry, EquipmentImportError, parse_equipment_csv
from trellis.equipment.models import Equipment, NodeRole
from trellis.equipment.registry import import_equipment

HEADER = "serial,mac,role,endpoint_id\n"
GATEWAY_ROW = "TG1,00:00:5E:00:53:A1,gateway,os::00005E-TG1\n"
EXTENDER_ROW = "TX1,00:00:5E:00:53:B1,extender,\n"
CLEAN_CSV = HEADER + GATEWAY_ROW + EXTENDER_ROW
GATEWAY = EquipmentEntry("TG1", "00:00:5E:00:53:A1", NodeRole.GATEWAY, "os::00005E-TG1")
EXTENDER = EquipmentEntry("TX1", "00:00:5E:00:53:B1", NodeRole.EXTENDER, None)

EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "spaces around cells": CLEAN_CSV.replace(",", " , "),
    "header in another case": "Serial Number,MAC,Role,Endpoint ID\n" + GATEWAY_ROW + EXTENDER_ROW,
    "empty rows": HEADER + "\n" + GATEWAY_ROW + ",,,\n" + EXTENDER_ROW,
    "title above the header": "Shipment 12\n\n" + CLEAN_CSV,
    "other MAC spelling": CLEAN_CSV.replace("00:00:5E:00:53:A1", "0000.5e00.53a1"),
    "missing last cell": CLEAN_CSV.replace("extender,", "Extender"),
}


async def import_text(runtime, text):
    async with runtime.database.transaction() as session:
        return await import_equipment(session, parse_equipment_csv(text))


async def list_column(runtime, column):
    async with runtime.database.read() as session:
        return list(await session.scalars(select(column)))


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES.keys())
def test_saved_variant_reads_like_the_clean_file(text):
    assert list(parse_equipment_csv(text).values()) == [GATEWAY, EXTENDER]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("TG2,00:00:5E,gateway,os::00005E-TG2", "12 hexadecimal digits"),
        ("2.41901E+11,00005E0053A2,gateway,os::00005E-TG2", "rounded by a spreadsheet"),
        (",00005E0053A2,gateway,os::00005E-TG2", "serial ''"),
        ("TG2,00005E0053A2,router,os::00005E-TG2", "role 'router'"),
        ("TG2,00005E0053A2,gateway,", "endpoint ID ''"),
        ("TG2,00005E0053A2,gateway,os::00005E-TG2,extra", "has 5 cells"),
    ],
)
def test_bad_row_is_named_with_its_cause(row, expected_cause):
    with pytest.raises(EquipmentImportError, match=f"Row 3: .*{expected_cause}"):
        parse_equipment_csv(HEADER + GATEWAY_ROW + row)


def test_missing_header_names_the_columns():
    with pytest.raises(EquipmentImportError, match="serial, MAC, role and endpoint ID"):
        parse_equipment_csv(GATEWAY_ROW)


async def test_gateway_token_is_stored_hashed(runtime):
    tokens = await import_text(runtime, HEADER + GATEWAY_ROW)

    assert await list_column(runtime, Equipment.token_hash) == [hash_token(tokens[GATEWAY])]


async def test_second_import_adds_only_the_new_units(runtime):
    await import_text(runtime, HEADER + GATEWAY_ROW)

    assert await import_text(runtime, CLEAN_CSV) == {EXTENDER: None}


async def test_conflict_with_a_registered_unit_imports_no_row(runtime):
    await import_text(runtime, HEADER + GATEWAY_ROW)

    with pytest.raises(EquipmentImportError, match="Row 3: serial 'TG1' belongs to a registered"):
        await import_text(runtime, HEADER + EXTENDER_ROW + GATEWAY_ROW.replace("A1", "A2"))

    assert await list_column(runtime, Equipment.serial) == ["TG1"]


async def test_conflict_between_rows_names_both(runtime):
    with pytest.raises(EquipmentImportError, match=r"Row 3: mac .* belongs to row 2"):
        await import_text(runtime, HEADER + GATEWAY_ROW + GATEWAY_ROW.replace("TG1", "TG2"))
