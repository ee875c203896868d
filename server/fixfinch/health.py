"""The endpoint that a load balancer polls."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from fixfinch.api.routing import AppContext
from fixfinch.api.schemas import ApiModel

router = APIRouter()


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: AppContext) -> Health:
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
