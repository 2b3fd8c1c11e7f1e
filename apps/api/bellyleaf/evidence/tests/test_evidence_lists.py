import pytest

from bellyleaf.evidence.models import Citation


def test_citation_list_is_complete(api_client):
    assert len(api_client.get("/evidence/citations").json()) == Citation.objects.count()


@pytest.mark.parametrize(
    ("citation_key", "expected_url"),
    [
        ("valido-2021", "https://doi.org/10.1093/jn/nxab245"),
        ("holma-2010", "https://pubmed.ncbi.nlm.nih.gov/20089780/"),
        ("savaiano-2021", None),
    ],
)
def test_citation_links_to_its_doi_or_else_its_pmid(api_client, citation_key, expected_url):
    citations = api_client.get("/evidence/citations").json()

    urls_by_key = {citation["key"]: citation["url"] for citation in citations}
    assert urls_by_key[citation_key] == expected_url


def test_ingredient_keys_name_only_foods_with_an_entry(api_client):
    ingredient_keys = api_client.get("/evidence/ingredient-keys").json()["ingredientKeys"]

    assert {"chickpeas", "white-rice"} & set(ingredient_keys) == {"chickpeas"}
