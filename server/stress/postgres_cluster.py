"""A private PostgreSQL cluster that a test may crash."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from tests.support.server import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


class PostgresCluster:
    def __init__(self, directory: str) -> None:
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://fixfinch@127.0.0.1:{self._port}"

    def _run_pg_ctl(self, *arguments: str) -> None:
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [f"{bin_directory}/pg_ctl", "--pgdata=data", *arguments],
            cwd=self._directory,
            user=CLUSTER_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )

    def initialize(self) -> None:
        self._run_pg_ctl("init", "-o", "--username=fixfinch --auth=trust --encoding=UTF8 --no-sync")

    def start(self) -> None:
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory}"
        self._run_pg_ctl("start", "--log=postgres.log", "-o", options)

    def stop(self, mode: str) -> None:
        self._run_pg_ctl("stop", f"--mode={mode}")


@contextmanager
def run_postgres_cluster() -> Iterator[PostgresCluster]:
    with TemporaryDirectory(prefix="fixfinch-postgres-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = PostgresCluster(directory)
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop("immediate")
