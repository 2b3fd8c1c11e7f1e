import pytest

from bellyleaf.evidence.claims import contains_medical_claim


@pytest.mark.parametrize(
    "text",
    [
        "Kiwi CURES constipation.",
        "Oats are a proven treatment for IBS.",
        "Kefir heals your gut lining.",
        "Broccoli prevents colon cancer.",
        "Fiber lowers the risk of bowel disease.",
        "Prunes can relieve chronic constipation.",
        "Ginger is good for gastritis.",
        "Eat it daily and the reflux will go away.",
        "IBS can be managed with kefir.",
        "Broccoli eradicates Helicobacter pylori.",
        "Garlic wards off infections.",
        "Oats decrease the risk of cancer.",
        "You can stop your medication.",
        "With yogurt you don't need to see a doctor.",
    ],
)
def test_treatment_claim_is_detected(text):
    assert contains_medical_claim(text)


@pytest.mark.parametrize(
    "text",
    [
        "You probably have irritable bowel syndrome.",
        "If milk bloats you, you're lactose intolerant.",
        "You may be suffering from celiac disease.",
        "Gas after beans is a sign of SIBO.",
        "This helps to diagnose gut problems.",
    ],
)
def test_diagnosis_claim_is_detected(text):
    assert contains_medical_claim(text)


@pytest.mark.parametrize(
    "text",
    [
        "Oats may help feed healthy gut bacteria.",
        "Adults with constipation went more often in one trial.",
        "You may notice more gas at first.",
        "Stool frequency improved. The trial included adults with diabetes.",
        "Curcumin was tested in tablets, not in curry.",
    ],
)
def test_description_of_research_is_accepted(text):
    assert not contains_medical_claim(text)
