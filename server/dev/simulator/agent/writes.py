"""Set, Add and Delete, with the outcomes that `allow_partial` and `required` select."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from copy import copy
from functools import partial
from typing import Any

from dev.simulator.data_model.paths import find_parameter, resolve_path
from dev.simulator.data_model.schema import ObjectType, Table
from dev.simulator.device import Device
from dev.simulator.errors import ErrorCode, UspError
from trellis.usp.generated.usp_msg_pb2 import Add, AddResp, Delete, DeleteResp, Error, Set, SetResp

Settings = Iterable[Set.UpdateParamSetting | Add.CreateParamSetting]
# The functions that revert the changes made so far, oldest first.
UndoLog = list[Callable[[], object]]


class ParameterWriteError(UspError):
    """A parameter failed in a way that fails its whole object."""

    def __init__(self, object_path: str, name: str, cause: UspError) -> None:
        super().__init__(cause.code, f"{object_path}{name}: {cause}")
        self.object_path, self.name = object_path, name


def describe_error(error: UspError) -> Error:
    if not isinstance(error, ParameterWriteError):
        return Error(err_code=error.code, err_msg=str(error))
    # The reference Agent gives the real code only in param_errs.
    detail = Error.ParamError(
        param_path=error.object_path + error.name, err_code=error.code, err_msg=str(error)
    )
    return Error(err_code=ErrorCode.BAD_ARGUMENTS, err_msg=str(error), param_errs=[detail])


def handle_set(device: Device, request: Set) -> SetResp:
    response = SetResp()
    with _revert_on_error() as message_log:
        for update in request.update_objs:
            status = response.updated_obj_results.add(requested_path=update.obj_path).oper_status
            try:
                with _revert_on_error(message_log) as undo_log:
                    status.oper_success.CopyFrom(_update_objects(device, update, undo_log))
            except UspError as error:
                if not request.allow_partial:
                    raise
                status.oper_failure.CopyFrom(_describe_set_failure(error))
    return response


def handle_add(device: Device, request: Add) -> AddResp:
    response = AddResp()
    with _revert_on_error() as message_log:
        for creation in request.create_objs:
            path = creation.obj_path
            try:
                with _revert_on_error(message_log) as undo_log:
                    rows = _create_rows(device, creation, undo_log)
                statuses = [AddResp.OperationStatus(oper_success=row) for row in rows]
            except UspError as error:
                if not request.allow_partial:
                    raise
                failure = AddResp.OperationFailure(err_code=error.code, err_msg=str(error))
                statuses = [AddResp.OperationStatus(oper_failure=failure)]
            for status in statuses:
                response.created_obj_results.add(requested_path=path, oper_status=status)
    return response


def handle_delete(device: Device, request: Delete) -> DeleteResp:
    response = DeleteResp()
    with _revert_on_error() as undo_log:
        for path in request.obj_paths:
            status = response.deleted_obj_results.add(requested_path=path).oper_status
            try:
                paths = _delete_rows(device, path, undo_log)
                status.oper_success.CopyFrom(DeleteResp.OperationSuccess(affected_paths=paths))
            except UspError as error:
                if not request.allow_partial:
                    raise
                status.oper_failure.err_code, status.oper_failure.err_msg = error.code, str(error)
    return response


@contextmanager
def _revert_on_error(outer_log: UndoLog | None = None) -> Iterator[UndoLog]:
    undo_log: UndoLog = []
    try:
        yield undo_log
    except UspError:
        for undo in reversed(undo_log):
            undo()
        raise
    if outer_log is not None:
        outer_log.extend(undo_log)


def _describe_set_failure(error: UspError) -> SetResp.OperationFailure:
    failure = SetResp.OperationFailure(err_code=error.code, err_msg=str(error))
    if isinstance(error, ParameterWriteError):
        failure.err_code = ErrorCode.REQUIRED_PARAMETER_FAILED
        instance = failure.updated_inst_failures.add(affected_path=error.object_path)
        instance.param_errs.add(param=error.name, err_code=error.code, err_msg=str(error))
    return failure


def _update_objects(
    device: Device, update: Set.UpdateObject, undo_log: UndoLog
) -> SetResp.OperationSuccess:
    resolution = resolve_path(device, update.obj_path)
    object_type = resolution.object_type
    if resolution.table:
        raise UspError(ErrorCode.INVALID_PATH, f"{update.obj_path} selects no row of the table")
    success = SetResp.OperationSuccess()
    for path, source in resolution.sources.items():
        errors = _write_parameters(
            device, object_type, path, source, update.param_settings, undo_log, is_new_row=False
        )
        values = {
            item.param: item.value for item in update.param_settings if item.param not in errors
        }
        if isinstance(object_type, Table) and values.keys() & object_type.unique_keys:
            _require_unique_keys(
                device, object_type, _get_table_rows(device, path)[0], path, source
            )
        result = success.updated_inst_results.add(affected_path=path, updated_params=values)
        for name, error in errors.items():
            result.param_errs.add(param=name, err_code=error.code, err_msg=str(error))
        device.report_change(path)
    return success


def _create_rows(
    device: Device, creation: Add.CreateObject, undo_log: UndoLog
) -> list[AddResp.OperationSuccess]:
    resolution = resolve_path(device, creation.obj_path)
    table = resolution.table
    if table is None:
        raise UspError(ErrorCode.NOT_A_TABLE, f"{creation.obj_path} is not a table")
    if table.create_row is None:
        raise UspError(ErrorCode.ADD_NOT_ALLOWED, f"{creation.obj_path} does not allow Add")
    results = []
    for table_path, parent in resolution.sources.items():
        rows, number = table.list_rows(device, parent), device.settings.allocate_instance_number()
        path, row = f"{table_path}{number}.", table.create_row(f"cpe-{number}")
        errors = _write_parameters(
            device, table, path, row, creation.param_settings, undo_log, is_new_row=True
        )
        _require_unique_keys(device, table, rows, path, row)
        rows[number] = row
        undo_log.append(partial(rows.pop, number))
        result = AddResp.OperationSuccess(
            instantiated_path=path, unique_keys=table.read_unique_keys(device, row)
        )
        for name, error in errors.items():
            result.param_errs.add(param=name, err_code=error.code, err_msg=str(error))
        results.append(result)
        device.report_change(path)
    return results


def _delete_rows(device: Device, path: str, undo_log: UndoLog) -> list[str]:
    try:
        resolution = resolve_path(device, path)
    except UspError as error:
        if error.code is ErrorCode.NO_SUCH_INSTANCE:
            return []
        raise
    table = resolution.object_type
    if resolution.table or not isinstance(table, Table) or table.create_row is None:
        raise UspError(ErrorCode.DELETE_FAILED, f"{path} selects no row that allows Delete")
    for row_path in resolution.sources:
        rows, number = _get_table_rows(device, row_path)
        undo_log.append(partial(rows.update, {number: rows.pop(number)}))
        device.report_change(row_path)
    return list(resolution.sources)


def _get_table_rows(device: Device, row_path: str) -> tuple[dict[int, Any], int]:
    """Return the rows of the table that holds `row_path`, and that row's instance number."""
    table_path, _, number = row_path.removesuffix(".").rpartition(".")
    resolution = resolve_path(device, f"{table_path}.")
    assert resolution.table is not None
    return resolution.table.list_rows(device, resolution.sources[f"{table_path}."]), int(number)


def _write_parameters(
    device: Device,
    object_type: ObjectType,
    path: str,
    source: object,
    settings: Settings,
    undo_log: UndoLog,
    *,
    is_new_row: bool,
) -> dict[str, UspError]:
    """Return the failures of optional parameters, by name. A required one raises."""
    errors = {}
    # A setter changes attributes of its source or, where that is only a label, of the settings.
    target = source if hasattr(source, "__dict__") else device.settings
    undo_log.append(partial(vars(target).update, copy(vars(target))))
    for setting in settings:
        try:
            parameter, parameter_source = find_parameter(device, object_type, source, setting.param)
            if parameter.is_immutable and not is_new_row:
                raise UspError(ErrorCode.READ_ONLY, "parameter is writable only in an Add")
            parameter.write(device, parameter_source, parameter.validate(device, setting.value))
        except UspError as error:
            if setting.required:
                raise ParameterWriteError(path, setting.param, error) from error
            errors[setting.param] = error
    return errors


def _require_unique_keys(
    device: Device, table: Table, rows: dict[int, Any], path: str, row: object
) -> None:
    for name, value in table.read_unique_keys(device, row).items():
        parameter = table.parameters[name]
        other_values = (
            parameter.read(device, other) for other in rows.values() if other is not row
        )
        # Folding the case keeps one access rule per MAC address, however it is spelled.
        if value and value.lower() in map(str.lower, other_values):
            error = UspError(ErrorCode.DUPLICATE_KEY, f"another row has the value {value!r}")
            raise ParameterWriteError(path, name, error)
