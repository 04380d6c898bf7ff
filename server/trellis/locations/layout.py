"""The home's layout, and the coverage estimate that follows from it."""

import math
from enum import StrEnum

from pydantic import Field

from trellis.core.schemas import ApiModel
from trellis.equipment.models import NodeRole

SQUARE_FEET_PER_SQUARE_METER = 10.7639
# More nodes than this compete for airtime more than they add coverage.
MAX_ADVISED_NODES = 6
FLOORS_PER_NODE = 2


class Dwelling(StrEnum):
    APARTMENT = "apartment"
    TOWNHOUSE = "townhouse"
    HOUSE = "house"


class Shape(StrEnum):
    SQUARE = "square"
    RECTANGLE = "rectangle"


class SizeUnit(StrEnum):
    SQFT = "sqft"
    M2 = "m2"


# Shared walls bring neighbors' networks and concrete, which both shorten a node's reach.
SQUARE_FEET_PER_NODE = {Dwelling.APARTMENT: 1300, Dwelling.TOWNHOUSE: 1500, Dwelling.HOUSE: 1700}
# Coverage is round, so part of it falls outside a long floor plan.
COVERAGE_FACTORS = {Shape.SQUARE: 1.0, Shape.RECTANGLE: 0.85}


class Layout(ApiModel):
    dwelling: Dwelling
    shape: Shape
    floors: int = Field(ge=1, le=5)
    size: float = Field(ge=100, le=20_000)
    unit: SizeUnit


class NodePlacement(ApiModel):
    role: NodeRole
    floor: int = Field(description="1 is the lowest floor.")
    x: float = Field(description="0 is the left wall and 1 is the right wall.")


class LayoutAdvice(ApiModel):
    extender_count: int
    placements: list[NodePlacement] = Field(description="The gateway comes first.")


def compute_layout_advice(layout: Layout) -> LayoutAdvice:
    node_count = _estimate_node_count(layout)
    # Each node is at the center of an equal share of the height and of the width, which
    # staggers the nodes of different floors.
    shares = [(index + 0.5) / node_count for index in range(node_count)]
    placements = [
        NodePlacement(
            role=NodeRole.GATEWAY if index == 0 else NodeRole.EXTENDER,
            floor=math.ceil(share * layout.floors),
            x=round(share, 2),
        )
        for index, share in enumerate(shares)
    ]
    return LayoutAdvice(extender_count=node_count - 1, placements=placements)


def _estimate_node_count(layout: Layout) -> int:
    square_feet = layout.size
    if layout.unit is SizeUnit.M2:
        square_feet *= SQUARE_FEET_PER_SQUARE_METER
    coverage = SQUARE_FEET_PER_NODE[layout.dwelling] * COVERAGE_FACTORS[layout.shape]
    required_count = math.ceil(max(square_feet / coverage, layout.floors / FLOORS_PER_NODE))
    return min(required_count, MAX_ADVISED_NODES)
