"""Accept-Language negotiation."""

import re
from collections.abc import Collection

DEFAULT_LANGUAGE = "en"
LANGUAGE_RANGE_PATTERN = re.compile(r"\s*([a-z0-9-]+)\s*(?:;\s*q=([01](?:\.\d{0,3})?)\s*)?")
TRADITIONAL_CHINESE_SUBTAGS = {"hant", "tw", "hk", "mo"}


def normalize_language(language_range: str) -> str:
    language, *subtags = language_range.split("-")
    if language == "zh":
        is_traditional = subtags and subtags[0] in TRADITIONAL_CHINESE_SUBTAGS
        return "zh-Hant" if is_traditional else "zh-Hans"
    return "pt-BR" if language == "pt" else language


def choose_language(accept_language: str, supported_languages: Collection[str]) -> str:
    """Returns the supported language with the highest quality value; on a tie, the first."""
    best_language, best_quality = DEFAULT_LANGUAGE, 0.0
    for entry in accept_language.lower().split(","):
        if match := LANGUAGE_RANGE_PATTERN.fullmatch(entry):
            language, quality = normalize_language(match[1]), float(match[2] or 1)
            if language in supported_languages and quality > best_quality:
                best_language, best_quality = language, quality
    return best_language
