"""Get, GetInstances and GetSupportedDM. A bad path fails only its own result."""

from collections.abc import Iterator

from dev.simulator.data_model.paths import Resolution, read_path, resolve_path, split_segments
from dev.simulator.data_model.root import build_root
from dev.simulator.data_model.schema import Command, Event, ObjectType, SynchronousCommand, Table
from dev.simulator.device import Device
from dev.simulator.errors import ErrorCode, UspError
from trellis.usp.generated.usp_msg_pb2 import (
    Get,
    GetInstances,
    GetInstancesResp,
    GetResp,
    GetSupportedDM,
    GetSupportedDMResp,
)


def handle_get(device: Device, request: Get) -> GetResp:
    response = GetResp()
    for path in request.param_paths:
        result = response.req_path_results.add(requested_path=path)
        try:
            for object_path, values in read_path(device, path, request.max_depth):
                result.resolved_path_results.add(resolved_path=object_path, result_params=values)
        except UspError as error:
            result.err_code, result.err_msg = _get_read_error_code(error), str(error)
    return response


def handle_get_instances(device: Device, request: GetInstances) -> GetInstancesResp:
    response = GetInstancesResp()
    for path in request.obj_paths:
        result = response.req_path_results.add(requested_path=path)
        try:
            resolution = resolve_path(device, path)
            result.curr_insts.extend(_list_rows(device, resolution, request.first_level_only))
        except UspError as error:
            result.err_code, result.err_msg = _get_read_error_code(error), str(error)
    return response


def handle_get_supported_dm(device: Device, request: GetSupportedDM) -> GetSupportedDMResp:
    response = GetSupportedDMResp()
    for path in request.obj_paths:
        result = response.req_obj_results.add(req_obj_path=path)
        try:
            schema_path, object_type = _find_object_type(device, path)
        except UspError as error:
            result.err_code, result.err_msg = ErrorCode.INVALID_PATH, str(error)
            continue
        # The reference Agent reports this version whatever it implements.
        result.data_model_inst_uri = "urn:broadband-forum-org:tr-181-2-12-0"
        result.supported_objs.extend(_describe_tree(schema_path, object_type, request))
    return response


def _get_read_error_code(error: UspError) -> ErrorCode:
    return error.code if error.code is ErrorCode.BAD_PATH_SYNTAX else ErrorCode.INVALID_PATH


def _list_rows(
    device: Device, resolution: Resolution, first_level_only: bool
) -> Iterator[GetInstancesResp.CurrInstance]:
    object_type, instances = resolution.object_type, resolution.list_instances(device)
    if isinstance(object_type, Table):
        for path, row in instances.items():
            unique_keys = object_type.read_unique_keys(device, row)
            yield GetInstancesResp.CurrInstance(instantiated_obj_path=path, unique_keys=unique_keys)
        if first_level_only:
            return
    for name in object_type.children:
        child = Resolution(object_type, instances).select_child(device, name)
        yield from _list_rows(device, child, first_level_only)


def _extend_schema_path(path: str, name: str, child: ObjectType) -> str:
    return f"{path}{name}.{{i}}." if isinstance(child, Table) else f"{path}{name}."


def _find_object_type(device: Device, path: str) -> tuple[str, ObjectType]:
    schema_path, object_type = "Device.", build_root(device.config.capability_set)
    for segment in split_segments(path)[1:]:
        if segment in object_type.children:
            object_type = object_type.children[segment]
            schema_path = _extend_schema_path(schema_path, segment, object_type)
        elif not (isinstance(object_type, Table) and (segment == "{i}" or segment.isdecimal())):
            raise UspError(ErrorCode.INVALID_PATH, f"{path} is not in the data model")
    return schema_path, object_type


def _describe_tree(
    path: str, object_type: ObjectType, request: GetSupportedDM
) -> Iterator[GetSupportedDMResp.SupportedObjectResult]:
    yield _describe_object(path, object_type, request)
    for name, child in object_type.children.items():
        child_path = _extend_schema_path(path, name, child)
        if request.first_level_only:
            yield _describe_object(child_path, child, GetSupportedDM())
        else:
            yield from _describe_tree(child_path, child, request)


def _describe_object(
    path: str, object_type: ObjectType, request: GetSupportedDM
) -> GetSupportedDMResp.SupportedObjectResult:
    result = GetSupportedDMResp.SupportedObjectResult(supported_obj_path=path)
    if isinstance(object_type, Table):
        result.is_multi_instance = True
        if object_type.create_row:
            result.access = GetSupportedDMResp.OBJ_ADD_DELETE
    if request.return_params:
        for name, parameter in object_type.parameters.items():
            description = result.supported_params.add(
                param_name=name,
                value_type=parameter.value_type,
                value_change=GetSupportedDMResp.VALUE_CHANGE_ALLOWED,
            )
            if parameter.is_writable:
                description.access = GetSupportedDMResp.PARAM_READ_WRITE
    if request.return_commands:
        for name in object_type.filter_members(SynchronousCommand):
            result.supported_commands.add(
                command_name=name, command_type=GetSupportedDMResp.CMD_SYNC
            )
        for name, command in object_type.filter_members(Command).items():
            result.supported_commands.add(
                command_name=name,
                command_type=GetSupportedDMResp.CMD_ASYNC,
                input_arg_names=command.required_inputs + command.optional_inputs,
                output_arg_names=command.outputs,
            )
    if request.return_events:
        for name, event in object_type.filter_members(Event).items():
            result.supported_events.add(event_name=name, arg_names=event.arguments)
    return result
