from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from trellis.core.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    phone_number: Mapped[str | None]
    created_at: Mapped[datetime]

    # fastapi-users requires these attributes. Trellis has no passwords and no superusers, and an
    # account exists only after its address was verified, so none of them is a column.
    hashed_password = ""
    is_active = True
    is_superuser = False
    is_verified = True
