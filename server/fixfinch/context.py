"""What a worker process holds for its lifetime."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

import jwt

from fixfinch.assets.storage import AssetStorage
from fixfinch.database import Database
from fixfinch.live.listener import ChangeListener
from fixfinch.mail.mailer import Mailer
from fixfinch.settings import Settings

Clock = Callable[[], datetime]


@dataclass(frozen=True)
class Context:
    settings: Settings
    token_key: jwt.Key
    database: Database
    mailer: Mailer
    asset_storage: AssetStorage
    change_listener: ChangeListener
    get_current_time: Clock
