"""Conversion of USP responses to plain values, raising on the failures they carry."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from trellis.usp.errors import GatewayRefusedError
from trellis.usp.generated.usp_msg_pb2 import (
    AddResp,
    Body,
    DeleteResp,
    GetResp,
    GetSupportedDMResp,
    Notify,
    OperateResp,
    Response,
    SetResp,
)

Parameters = dict[str, str]


@dataclass(frozen=True, slots=True)
class SupportedObject:
    """One object of the gateway's schema. Command names end in "()" and event names in "!"."""

    parameters: frozenset[str]
    # The input argument names of each command.
    commands: Mapping[str, frozenset[str]]
    events: frozenset[str]


def decode_text(value: str | bytes) -> str:
    """protobuf returns bytes for a string field that holds invalid UTF-8."""
    return value if isinstance(value, str) else value.decode(errors="replace")


def decode_parameters(parameters: Mapping[str, str]) -> Parameters:
    # protobuf cannot look up a key that holds invalid UTF-8, and no TR-181 name does.
    return {name: decode_text(parameters[name]) for name in parameters if isinstance(name, str)}


def parse_body(body: Body, request_type: str) -> Response:
    if body.HasField("error"):
        # OB-USP-A reports 7004 at the top and the cause under the failed parameter.
        cause = body.error.param_errs[0] if body.error.param_errs else body.error
        raise GatewayRefusedError(f"The gateway refused a {request_type} request", cause.err_code)
    if body.response.WhichOneof("resp_type") != f"{request_type}_resp":
        raise GatewayRefusedError(f"The answer to a {request_type} request has another type")
    return body.response


def parse_get(response: GetResp) -> dict[str, Parameters]:
    objects: dict[str, Parameters] = {}
    for path_result in response.req_path_results:
        for result in path_result.resolved_path_results:
            parameters = objects.setdefault(decode_text(result.resolved_path), {})
            parameters.update(decode_parameters(result.result_params))
    return objects


def parse_supported_dm(response: GetSupportedDMResp) -> dict[str, SupportedObject]:
    return {
        decode_text(supported.supported_obj_path): SupportedObject(
            parameters=frozenset(parameter.param_name for parameter in supported.supported_params),
            commands={
                command.command_name: frozenset(command.input_arg_names)
                for command in supported.supported_commands
            },
            events=frozenset(event.event_name for event in supported.supported_events),
        )
        for result in response.req_obj_results
        for supported in result.supported_objs
    }


def parse_set(response: SetResp) -> list[str]:
    affected_paths = []
    for result in response.updated_obj_results:
        _check_status(result.oper_status, "Set")
        for instance in result.oper_status.oper_success.updated_inst_results:
            _check_errors(instance.param_errs, "Set")
            affected_paths.append(decode_text(instance.affected_path))
    return affected_paths


def parse_add(response: AddResp) -> list[str]:
    created_paths = []
    for result in response.created_obj_results:
        _check_status(result.oper_status, "Add")
        _check_errors(result.oper_status.oper_success.param_errs, "Add")
        created_paths.append(decode_text(result.oper_status.oper_success.instantiated_path))
    return created_paths


def parse_delete(response: DeleteResp) -> list[str]:
    deleted_paths: list[str] = []
    for result in response.deleted_obj_results:
        _check_status(result.oper_status, "Delete")
        _check_errors(result.oper_status.oper_success.unaffected_path_errs, "Delete")
        deleted_paths.extend(map(decode_text, result.oper_status.oper_success.affected_paths))
    return deleted_paths


def parse_command_result(
    result: OperateResp.OperationResult | Notify.OperationComplete, command: str
) -> Parameters:
    if result.HasField("cmd_failure"):
        raise GatewayRefusedError(f"{command} failed", result.cmd_failure.err_code)
    return decode_parameters(result.req_output_args.output_args)


def _check_status(
    status: SetResp.OperationStatus | AddResp.OperationStatus | DeleteResp.OperationStatus,
    operation: str,
) -> None:
    if not status.HasField("oper_success"):
        raise GatewayRefusedError(f"{operation} failed", status.oper_failure.err_code)


def _check_errors(
    errors: Iterable[
        SetResp.ParameterError | AddResp.ParameterError | DeleteResp.UnaffectedPathError
    ],
    operation: str,
) -> None:
    for error in errors:
        raise GatewayRefusedError(f"{operation} was applied in part", error.err_code)
