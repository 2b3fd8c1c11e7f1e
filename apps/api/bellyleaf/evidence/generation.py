"""Asks the model to reword one registry entry."""

import json
import logging
from typing import Annotated

from pydantic import BaseModel, StringConstraints

from bellyleaf.evidence.claims import contains_medical_claim
from bellyleaf.evidence.models import EvidenceEntry
from bellyleaf.inference.client import request_completion
from bellyleaf.inference.errors import InferenceError

logger = logging.getLogger(__name__)

MAX_TEXT_LENGTH = 1000

SYSTEM_PROMPT = (
    "You explain to a general reader how a food relates to gut health. The user message is one "
    "entry of an evidence registry. Use only the facts in that entry. Write two or three short, "
    "friendly sentences of plain US English. Keep every null result, limitation and side effect. "
    "Describe what studies found. Never diagnose, give advice, or say that a food treats, relieves "
    "or prevents a condition. Add no source, link, evidence level or disclaimer; the app shows "
    "those."
)


class ExplanationReply(BaseModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
    ]


def generate_explanation_text(entry: EvidenceEntry) -> str | None:
    """Return None when the model fails or its reply contains a medical claim."""
    entry_fields = {
        "food": entry.name,
        "summary": entry.summary,
        "mechanisms": entry.mechanisms,
        "cautions": entry.cautions,
        "evidenceLevel": entry.evidence_level,
    }
    try:
        reply = request_completion(
            system_prompt=SYSTEM_PROMPT,
            user_text=json.dumps(entry_fields),
            reply_model=ExplanationReply,
        )
    except InferenceError as error:
        logger.warning("The explanation of entry %s failed: %s", entry.id, error)
        return None

    if contains_medical_claim(reply.text):
        logger.warning("Discarded an explanation of entry %s with a medical claim.", entry.id)
        return None
    return reply.text
