"""Search folding. The app's counterpart is src/domain/search.js."""

import re
import unicodedata

# Combining accents, Arabic vowel marks and the tatweel.
_MARKS = re.compile("[\u0300-\u036f\u0640\u064b-\u065f\u0670]")
_LETTER_VARIANTS = str.maketrans("ıəيىك٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "ieییک01234567890123456789")


def fold_search_text(text: str) -> str:
    """Remove the differences of case, accent and keyboard layout that a search ignores."""
    return _MARKS.sub("", unicodedata.normalize("NFD", text.lower())).translate(_LETTER_VARIANTS)
