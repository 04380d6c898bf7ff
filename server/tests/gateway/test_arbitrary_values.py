from hypothesis import given
from hypothesis import strategies as st

from dev.simulator import GatewayConfig, SimulatedGateway
from tests.gateway.results import EXTENDER_MAC, GATEWAY_MAC, HOST_MAC
from trellis.core.clock import SystemClock
from trellis.gateway.capabilities import Capabilities
from trellis.gateway.data_model import DataModel
from trellis.gateway.network import parse_network_state
from trellis.gateway.radios import parse_radios

EDGE_VALUES = ["", "\0", "-1", "9" * 30, "0001-01-01T00:00:00+23:59", GATEWAY_MAC, EXTENDER_MAC]


def read_simulated_values():
    gateway = SimulatedGateway(
        GatewayConfig(
            serial="TG1", mac=GATEWAY_MAC, endpoint_id="", url="", controller_endpoint_id=""
        ),
        SystemClock(),
    )
    gateway.home.add_extender(EXTENDER_MAC, "TE1")
    gateway.home.add_client(HOST_MAC, "tv", EXTENDER_MAC, vendor_class="android")
    return gateway.get_values("Device.")


VALUES = read_simulated_values()


@given(
    st.dictionaries(
        st.sampled_from(sorted(VALUES)), st.text() | st.sampled_from(EDGE_VALUES), min_size=20
    )
)
def test_any_values_are_parsed_to_storable_text(replacements):
    objects = {}
    for path, value in (VALUES | replacements).items():
        object_path, _, name = path.rpartition(".")
        objects.setdefault(f"{object_path}.", {})[name] = value
    model = DataModel(objects)

    results = (parse_network_state(model), parse_radios(model, Capabilities()))

    # PostgreSQL rejects text that contains NUL.
    assert r"\x00" not in repr(results)
