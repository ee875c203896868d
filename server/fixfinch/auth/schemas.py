"""The bodies of the sign-in endpoints."""

from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from fixfinch.api.schemas import ApiModel

# EmailStr also trims the address.
Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Annotated[str, Field(max_length=100)]


class SignInResponse(ApiModel):
    token: str
    account_id: str
    epoch: int
