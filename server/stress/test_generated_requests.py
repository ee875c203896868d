"""Requests generated from the OpenAPI file, valid and corrupted, cause no 5xx."""

import json
from collections import Counter
from typing import Any
from urllib.parse import quote

import httpx
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from stress.schema_strategies import DOCUMENT, create_strategy
from stress.server_process import ServerProcess
from tests.support.builders import Json
from tests.support.device import Device

EXAMPLE_COUNT = 300

ANY_TEXT = st.text(st.characters(exclude_categories=()))
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda values: st.lists(values) | st.dictionaries(ANY_TEXT, values),
    max_leaves=5,
)


def corrupt_value(data: st.DataObject, value: Any) -> Any:
    """Replaces one node of a JSON value, at a random depth."""
    if isinstance(value, dict | list) and value and data.draw(st.integers(0, 3)):
        key = data.draw(
            st.sampled_from(list(value if isinstance(value, dict) else range(len(value))))
        )
        value[key] = corrupt_value(data, value[key])
        return value
    return data.draw(ANY_JSON)


def send_generated_requests(client: httpx.Client, method: str, path: str) -> Counter[int]:
    operation = DOCUMENT["paths"][path][method]
    parameters = [
        (parameter, create_strategy(parameter["schema"]) | st.text())
        for parameter in operation.get("parameters", [])
        if parameter["in"] != "header"
    ]
    content = operation.get("requestBody", {}).get("content", {})
    json_content = content.get("application/json")
    bodies = create_strategy(json_content["schema"]) if json_content else st.none()
    status_counts: Counter[int] = Counter()

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.data())
    def send_request(data: st.DataObject) -> None:
        body = data.draw(bodies)
        values = {parameter["name"]: str(data.draw(strategy)) for parameter, strategy in parameters}
        values |= {name: body[name] for name in values if body and name in body}
        # An empty or dot segment would address another route.
        url = path.format_map(
            {
                name: quote(value if value.strip("./") else "x", safe="")
                for name, value in values.items()
            }
        )
        options: Json = {"params": values if "{" not in path else None}
        if json_content:
            options["content"] = json.dumps(
                corrupt_value(data, body) if data.draw(st.booleans()) else body
            )
            options["headers"] = {"Content-Type": "application/json"}
        elif content:
            options["files"] = {data.draw(st.just("file") | st.text()): data.draw(st.binary())}

        response = client.request(method, url, **options)
        status_counts[response.status_code] += 1
        assert response.status_code < 500

    send_request()
    return status_counts


def test_generated_requests_cause_no_server_error(server: ServerProcess, device: Device) -> None:
    headers = {"Authorization": f"Bearer {device.token}"}
    with httpx.Client(base_url=server.client.base_url, headers=headers, trust_env=False) as client:
        for path, operations in DOCUMENT["paths"].items():
            # The two DELETE operations take no input and would revoke the token.
            for method in sorted(operations.keys() - {"delete"}):
                status_counts = send_generated_requests(client, method, path)
                print(f"\n{method.upper()} {path}: {dict(status_counts)}", end="")

    assert httpx.get(server.client.base_url.join("/sync"), headers=headers, trust_env=False).json()[
        "records"
    ]
