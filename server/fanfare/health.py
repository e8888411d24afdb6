from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from fanfare.api.errors import describe_errors
from fanfare.api.schemas import ApiModel
from fanfare.context import Context

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(context: Context) -> HealthResponse:
    """Succeeds when the database answers."""
    async with context.database.open_connection() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
