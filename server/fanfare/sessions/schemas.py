from pydantic import Field

from fanfare.accounts.schemas import UserResponse
from fanfare.api.schemas import ApiModel


class SignInResponse(ApiModel):
    session_token: str = Field(description="The bearer token, valid for 180 days.")
    user: UserResponse
