"""Operate: synchronous commands, and asynchronous ones that end in an OperationComplete."""

import re
from itertools import count

from dev.simulator.agent.notifier import Notifier
from dev.simulator.agent.tasks import TaskSet
from dev.simulator.data_model.paths import resolve_path, split_member
from dev.simulator.data_model.schema import Arguments, Command, SynchronousCommand
from dev.simulator.device import Device, RunningCommand
from dev.simulator.errors import ErrorCode, UspError
from trellis.usp.generated.usp_msg_pb2 import Notify, Operate, OperateResp


def handle_operate(
    device: Device, request: Operate, notifier: Notifier, tasks: TaskSet
) -> OperateResp:
    object_path, name = split_member(request.command)
    resolution = resolve_path(device, object_path)
    command = resolution.object_type.members.get(name)
    if resolution.table or not isinstance(command, Command | SynchronousCommand):
        raise UspError(ErrorCode.INVALID_PATH, f"{request.command} is not a command")
    response = OperateResp()
    for path, source in resolution.sources.items():
        result = response.operation_results.add(executed_command=path + name)
        if isinstance(command, SynchronousCommand):
            command.run(device)
            result.req_output_args.SetInParent()
        elif missing_names := sorted(set(command.required_inputs) - set(request.input_args)):
            # The reference Agent uses this code, not BAD_COMMAND_ARGUMENTS.
            result.cmd_failure.err_code = ErrorCode.BAD_ARGUMENTS
            result.cmd_failure.err_msg = f"missing input arguments: {', '.join(missing_names)}"
        else:
            number = next(number for number in count(1) if number not in device.running_commands)
            device.running_commands[number] = RunningCommand(path + name, request.command_key)
            inputs = _filter_inputs(command, dict(request.input_args))
            tasks.start(_run_command(device, number, command, source, inputs, notifier))
            result.req_obj_path = f"Device.LocalAgent.Request.{number}"
    return response


def _filter_inputs(command: Command, inputs: Arguments) -> Arguments:
    """Firmware ignores the arguments that it does not declare."""
    declared_names = command.required_inputs + command.optional_inputs
    return {
        name: value
        for name, value in inputs.items()
        if re.sub(r"\.\d+\.", ".{i}.", name) in declared_names
    }


async def _run_command(
    device: Device,
    number: int,
    command: Command,
    source: object,
    inputs: Arguments,
    notifier: Notifier,
) -> None:
    running_command = device.running_commands[number]
    object_path, name = split_member(running_command.path)
    result = Notify.OperationComplete(
        obj_path=object_path, command_name=name, command_key=running_command.command_key
    )
    try:
        outputs = await command.run(device, source, inputs)
        result.req_output_args.CopyFrom(Notify.OutputArgs(output_args=outputs))
    except UspError as error:
        result.cmd_failure.err_code, result.cmd_failure.err_msg = error.code, str(error)
    del device.running_commands[number]
    device.report_change(object_path)
    notifier.publish("OperationComplete", running_command.path, Notify(oper_complete=result))
