import pytest

from bellyleaf.meals.tests.support import create_estimate_response, post_analysis


@pytest.fixture
def analysis_fields(api_client, photo, model_endpoint):
    """The PUT fields of an analyzed photo: 100 g of `UNLISTED_FOOD`, 140 to 260 kcal."""
    model_endpoint.return_value = create_estimate_response()
    analysis = post_analysis(api_client, photo).json()
    model_endpoint.reset()
    return {"photoKey": str(photo.id), "analysisId": analysis["analysisId"]}
