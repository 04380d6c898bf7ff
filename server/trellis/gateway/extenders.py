from trellis.gateway.data_model import read_data_model
from trellis.gateway.mesh import BACKHAUL_PATHS, MESH_NODE_PATHS, parse_extenders, parse_mesh_nodes
from trellis.gateway.state import Extender
from trellis.usp.client import UspClient


async def read_extenders(client: UspClient) -> tuple[Extender, ...]:
    """Read the mesh without its hosts, which is cheap enough to repeat every few seconds."""
    model = await read_data_model(client, [*MESH_NODE_PATHS, *BACKHAUL_PATHS])
    return parse_extenders(parse_mesh_nodes(model))
