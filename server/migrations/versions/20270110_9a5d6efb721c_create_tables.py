"""Create tables"""

import sqlalchemy as sa
from alembic import op

revision = "9a5d6efb721c"
down_revision = None

auth_provider_enum = sa.Enum("email", "apple", "google", name="auth_provider")
tier_enum = sa.Enum("free", "pro", "allstar", name="tier")


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("provider", auth_provider_enum, nullable=False),
        sa.Column("auth_id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("provider", "auth_id"),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("tier", tier_enum, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trial_game_used", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_digest", sa.LargeBinary(), primary_key=True),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("limit_name", sa.String(), nullable=False),
        sa.Column("key_digest", sa.LargeBinary(), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "used_identity_tokens",
        sa.Column("token_digest", sa.LargeBinary(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("used_identity_tokens")
    op.drop_table("rate_limit_events")
    op.drop_table("sign_in_codes")
    op.drop_table("user_sessions")
    op.drop_table("entitlements")
    op.drop_table("users")
    tier_enum.drop(op.get_bind())
    auth_provider_enum.drop(op.get_bind())
