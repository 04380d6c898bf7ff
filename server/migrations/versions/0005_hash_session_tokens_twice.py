"""Hash session tokens twice"""

from alembic import op

revision: str = "0005"
down_revision: str | None = "0004"

REHASH = "SET token_hash = encode(sha256(convert_to(token_hash, 'UTF8')), 'hex')"


def upgrade() -> None:
    # The foreign key is checked at the end of a statement, so one statement updates both tables.
    op.execute(
        f"WITH registrations AS (UPDATE push_registrations {REHASH}) UPDATE user_sessions {REHASH}"
    )
