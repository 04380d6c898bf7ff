"""Each test runs with the caller in the process that holds the socket, and in another."""

import asyncio
import time

import pytest

from tests.usp.scripted_agent import (
    TEST_PATH,
    TIMEOUT_SECONDS,
    build_get_response,
    build_notify_message,
)
from trellis.usp.errors import GatewayOfflineError, GatewayRefusedError, GatewayTimeoutError
from trellis.usp.generated.usp_msg_pb2 import Body, Error, Get, Header, Msg, Notify, Request

COMMAND = f"{TEST_PATH}Run()"


async def read_value(client):
    return (await client.get([TEST_PATH]))[TEST_PATH]["Value"]


async def start_command(client, agent):
    """Return the caller's task and the command key, once the Agent has accepted the command."""
    task = asyncio.create_task(client.operate(COMMAND))
    request = await agent.receive_message()
    response = Msg(header=Header(msg_id=request.header.msg_id, msg_type=Header.OPERATE_RESP))
    results = response.body.response.operate_resp.operation_results
    results.add(req_obj_path="Device.LocalAgent.Request.1")
    await agent.send_message(response)
    return task, request.body.request.operate.command_key


def build_completion(command_key, status):
    outputs = Notify.OutputArgs(output_args={"Status": status})
    completion = Notify.OperationComplete(command_key=command_key, req_output_args=outputs)
    return build_notify_message(Notify(oper_complete=completion))


async def test_matches_reordered_responses_by_msg_id(usp_client, agent):
    first_task = asyncio.create_task(read_value(usp_client))
    first_request = await agent.receive_message()
    second_task = asyncio.create_task(read_value(usp_client))
    await agent.answer_get("second")
    await agent.send_message(build_get_response(first_request, "first"))
    assert await asyncio.gather(first_task, second_task) == ["first", "second"]


async def test_drops_a_response_with_an_unknown_msg_id(usp_client, agent):
    task = asyncio.create_task(read_value(usp_client))
    request = await agent.receive_message()
    await agent.send_message(build_get_response(Msg(header=Header(msg_id="unknown")), "stray"))
    await agent.send_message(build_get_response(request, "expected"))
    assert await task == "expected"


async def test_accepts_a_fragmented_response(usp_client, agent):
    task = asyncio.create_task(read_value(usp_client))
    data = agent.encode_message(build_get_response(await agent.receive_message(), "x" * 5000))
    await agent.websocket.send([data[:2048], data[2048:4096], data[4096:]])
    assert await task == "x" * 5000


async def test_replaces_invalid_utf_8_in_a_value(usp_client, agent):
    task = asyncio.create_task(read_value(usp_client))
    data = agent.encode_message(build_get_response(await agent.receive_message(), "cam?"))
    await agent.websocket.send(data.replace(b"cam?", b"cam\xff"))
    assert await task == "cam\N{REPLACEMENT CHARACTER}"


async def test_sends_writes_as_atomic_and_required(usp_client, agent):
    task = asyncio.create_task(usp_client.set({TEST_PATH: {"Value": "1"}}))
    request = (await agent.receive_message()).body.request.set
    task.cancel()
    assert not request.allow_partial
    assert request.update_objs[0].param_settings[0].required


async def test_error_message_is_a_refusal(usp_client, agent):
    task = asyncio.create_task(read_value(usp_client))
    header = Header(msg_id=(await agent.receive_message()).header.msg_id)
    await agent.send_message(Msg(header=header, body=Body(error=Error(err_code=7002))))
    with pytest.raises(GatewayRefusedError, match="7002"):
        await task


async def test_response_of_another_type_does_not_confirm_a_write(usp_client, agent):
    task = asyncio.create_task(usp_client.set({TEST_PATH: {"Value": "1"}}))
    await agent.answer_get("1")
    with pytest.raises(GatewayRefusedError):
        await task


async def test_flushes_an_agent_that_holds_its_response(usp_client, agent):
    task = asyncio.create_task(read_value(usp_client))
    await asyncio.wait_for(agent.flush_requests.get(), TIMEOUT_SECONDS)
    await agent.answer_get("held")
    assert await task == "held"


async def test_unanswered_request_times_out(calling_server, agent):
    with pytest.raises(GatewayTimeoutError):
        await read_value(calling_server.runtime.usp.create_client(agent.endpoint_id, 0.1))


async def test_lost_connection_leaves_the_outcome_unknown(usp_client, agent):
    task = asyncio.create_task(read_value(usp_client))
    await agent.receive_message()
    agent.websocket.transport.abort()
    with pytest.raises(GatewayTimeoutError, match=r"disconnected|did not answer$"):
        await task


async def test_gateway_without_a_connection_is_offline(runtime):
    with pytest.raises(GatewayOfflineError):
        await read_value(runtime.usp.create_client("os::A41162-ABSENT", TIMEOUT_SECONDS))


async def test_never_sends_a_request_after_its_deadline(calling_server, usp_client, agent):
    expired_request = Request(get=Get(param_paths=[f"{TEST_PATH}Expired"]))
    with pytest.raises(GatewayTimeoutError):
        await calling_server.runtime.usp.send_request(
            agent.endpoint_id, expired_request, time.time() - 1
        )
    task = asyncio.create_task(read_value(usp_client))
    first_request = await agent.receive_message()
    task.cancel()
    assert first_request.body.request.get.param_paths == [TEST_PATH]


async def test_request_goes_to_the_newest_connection(
    usp_client, agent, connect_agent, second_server
):
    new_agent = await connect_agent(agent.unit, second_server)
    await agent.wait_for_close()
    value, _ = await asyncio.gather(read_value(usp_client), new_agent.answer_get("new"))
    assert value == "new"


async def test_matches_a_command_result_by_command_key(usp_client, agent):
    task, command_key = await start_command(usp_client, agent)
    await agent.send_message(build_completion("another-key", "Error_Other"))
    await agent.send_message(build_completion(command_key, "Complete"))
    assert await task == {"Status": "Complete"}


async def test_command_result_may_arrive_on_a_later_connection(
    usp_client, agent, connect_agent, second_server
):
    task, command_key = await start_command(usp_client, agent)
    new_agent = await connect_agent(agent.unit, second_server)
    await new_agent.send_message(build_completion(command_key, "Complete"))
    assert await task == {"Status": "Complete"}


async def test_restart_fails_a_running_command(usp_client, agent, connect_agent):
    task, _ = await start_command(usp_client, agent)
    new_agent = await connect_agent(agent.unit)
    boot = Notify(event=Notify.Event(obj_path="Device.", event_name="Boot!"))
    await new_agent.send_message(build_notify_message(boot))
    with pytest.raises(GatewayTimeoutError, match="restarted"):
        await task
