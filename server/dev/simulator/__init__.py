"""A simulated mesh gateway: a USP Agent on a real WebSocket, and the home behind it."""

from dev.simulator.agent.faults import Fault, FaultKind, Write
from dev.simulator.airtime import Band, NeighborNetwork
from dev.simulator.config import Behavior, CapabilitySet, CommandOutcome, GatewayConfig, LedState
from dev.simulator.gateway import SimulatedGateway, WifiNetwork
from dev.simulator.home import Home
from dev.simulator.insecure_settings import InsecureSetting
from dev.simulator.mesh import MeshNode, SimulatedClient
from dev.simulator.settings import NetworkRole

__all__ = [
    "Band",
    "Behavior",
    "CapabilitySet",
    "CommandOutcome",
    "Fault",
    "FaultKind",
    "GatewayConfig",
    "Home",
    "InsecureSetting",
    "LedState",
    "MeshNode",
    "NeighborNetwork",
    "NetworkRole",
    "SimulatedClient",
    "SimulatedGateway",
    "WifiNetwork",
    "Write",
]
