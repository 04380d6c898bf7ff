import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.homes import LAYOUT
from trellis.locations.layout import Dwelling, Layout, Shape, SizeUnit, compute_layout_advice


def compute_advice(**fields):
    return compute_layout_advice(Layout(**{**LAYOUT, **fields}))


def test_small_apartment_needs_no_extender():
    assert compute_advice(dwelling="apartment", floors=1, size=700).extender_count == 0


def test_two_story_house_gets_an_extender_upstairs():
    placements = compute_advice(floors=2, size=2400).placements
    assert [(item.role, item.floor) for item in placements] == [("gateway", 1), ("extender", 2)]


def test_tall_home_needs_an_extender_despite_a_small_area():
    assert compute_advice(dwelling="townhouse", floors=3, size=900).extender_count == 1


def test_advice_is_the_same_in_both_units():
    assert compute_advice(size=300, unit="m2") == compute_advice(size=3229, unit="sqft")


@given(
    st.builds(
        Layout,
        dwelling=st.sampled_from(Dwelling),
        shape=st.sampled_from(Shape),
        floors=st.integers(1, 5),
        size=st.floats(100, 20_000),
        unit=st.sampled_from(SizeUnit),
    )
)
def test_every_node_is_inside_the_home(layout):
    advice = compute_layout_advice(layout)
    assert len(advice.placements) == advice.extender_count + 1
    assert all(1 <= item.floor <= layout.floors and 0 < item.x < 1 for item in advice.placements)


async def test_preview_returns_the_advice(user):
    assert (await user.get("/layout-advice", params=LAYOUT)).json()["extenderCount"] == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [("size", 99), ("size", 20_001), ("size", "nan"), ("floors", 0), ("floors", 6)],
)
async def test_value_out_of_range_is_named(user, field, value):
    response = await user.get("/layout-advice", params={**LAYOUT, field: value})
    assert list(response.json()["fields"]) == [field]


def test_long_floor_plan_needs_more_nodes_than_a_square_one():
    assert compute_advice(shape="square", size=1600).extender_count == 0
    assert compute_advice(shape="rectangle", size=1600).extender_count == 1


def test_largest_home_is_advised_at_most_five_extenders():
    assert compute_advice(size=20_000).extender_count == 5
