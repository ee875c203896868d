import pytest

from tests.support.builders import (
    DEVICE_A,
    DEVICE_B,
    Json,
    build_item,
    build_triage_entry,
    create_id,
    delete_record,
    edit_record,
)
from tests.support.device import Device

ITEM = build_item()
LOSER = edit_record(ITEM, DEVICE_A, "10:00", title="Edited on A")
WINNER = edit_record(ITEM, DEVICE_B, "10:05", body="Edited on B")
TRIAGE_ENTRY = build_triage_entry()


async def pull_losing_records(device: Device) -> list[Json]:
    copies = await device.pull_records("conflictCopy")
    return [copy["data"]["losingRecord"] for copy in copies if not copy["deleted"]]


@pytest.mark.parametrize("records", [(LOSER, WINNER), (WINNER, LOSER)])
async def test_concurrent_edit_is_saved_in_either_order(
    device: Device, records: tuple[Json, Json]
) -> None:
    await device.save_records(*records)

    [copy] = await device.pull_records("conflictCopy")
    assert copy["updatedAt"] == LOSER["updatedAt"]
    assert copy["data"] == {"recordId": ITEM["id"], "losingRecord": LOSER}


async def test_edit_that_loses_to_a_delete_is_saved(device: Device) -> None:
    await device.save_records(delete_record(ITEM, DEVICE_B, "10:05"), LOSER)

    assert await pull_losing_records(device) == [LOSER]


@pytest.mark.parametrize(
    "records",
    [
        pytest.param((LOSER, edit_record(LOSER, DEVICE_B, "10:05", body="B")), id="seen edit"),
        pytest.param((delete_record(ITEM, DEVICE_A, "10:00"), WINNER), id="losing tombstone"),
        pytest.param(
            (edit_record(ITEM, DEVICE_A, "10:00", body="Edited on B"), WINNER), id="equal data"
        ),
        pytest.param(
            (
                edit_record(TRIAGE_ENTRY, DEVICE_A, "10:00", itemId=create_id()),
                edit_record(TRIAGE_ENTRY, DEVICE_B, "10:05"),
            ),
            id="type without copies",
        ),
    ],
)
async def test_no_copy_is_saved_when_no_text_is_lost(
    device: Device, records: tuple[Json, Json]
) -> None:
    await device.save_records(*records)

    assert await device.pull_records("conflictCopy") == []


async def test_repeated_loser_is_saved_once(device: Device) -> None:
    await device.save_records(WINNER, LOSER, LOSER)

    assert await pull_losing_records(device) == [LOSER]


async def test_discarded_copy_is_not_saved_again(device: Device) -> None:
    await device.save_records(WINNER, LOSER)
    [copy] = await device.pull_records("conflictCopy")

    await device.save_records(delete_record(copy, DEVICE_A, "11:00"), LOSER)

    assert await pull_losing_records(device) == []


async def test_batch_can_hold_a_loser_and_its_copy(device: Device) -> None:
    await device.save_records(WINNER, LOSER)
    [copy] = await device.pull_records("conflictCopy")

    response = await device.push_batch([LOSER, copy])

    assert response.json() == {"rejectedRecords": [WINNER]}


async def test_uploaded_copy_with_invalid_data_gets_422(device: Device) -> None:
    await device.save_records(WINNER, LOSER)
    [copy] = await device.pull_records("conflictCopy")
    copy["data"]["losingRecord"]["data"]["title"] = "\0"

    assert (await device.put_record(copy)).status_code == 422
