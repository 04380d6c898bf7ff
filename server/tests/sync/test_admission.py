import asyncio

from trellis.sync.admission import AdmissionLimiter


async def test_runs_no_more_holders_than_slots():
    limiter = AdmissionLimiter(slot_count=2, max_hold_seconds=60)
    holders, holder_counts = set(), []

    async def hold_slot(index):
        async with limiter.admit():
            holders.add(index)
            await asyncio.sleep(0)
            holder_counts.append(len(holders))
            holders.remove(index)

    await asyncio.gather(*map(hold_slot, range(10)))
    assert max(holder_counts) == 2


async def test_stalled_holder_loses_its_slot():
    limiter = AdmissionLimiter(slot_count=1, max_hold_seconds=0.01)

    async def take_slot():
        async with limiter.admit():
            return True

    async with limiter.admit():
        assert await asyncio.wait_for(take_slot(), timeout=20)
