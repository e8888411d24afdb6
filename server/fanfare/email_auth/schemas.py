from typing import Annotated

from pydantic import AfterValidator, Field

from fanfare.api.schemas import ApiModel
from fanfare.email_auth.addresses import normalize_email
from fanfare.email_auth.codes import normalize_code

EmailAddress = Annotated[
    str,
    Field(
        max_length=320,
        description="Trimmed and case-insensitive.",
        examples=["coach@example.com"],
    ),
    AfterValidator(normalize_email),
]


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[
        str,
        Field(
            max_length=32,
            description="Six digits. Spaces and hyphens are ignored.",
            examples=["042917"],
        ),
        AfterValidator(normalize_code),
    ]
