from datetime import datetime
from uuid import UUID

from pydantic import Field

from fanfare.accounts.models import AuthProvider
from fanfare.api.schemas import ApiModel


class UserResponse(ApiModel):
    id: UUID
    provider: AuthProvider
    auth_id: str = Field(description="The normalized email address, or the provider's subject.")
    email: str | None = Field(description="Null when the provider shared no verified address.")
    created_at: datetime
