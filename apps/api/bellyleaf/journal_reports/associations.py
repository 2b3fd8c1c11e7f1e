"""Decides which ingredients are associated with comfort. `benchmarks.patterns` measures this."""

import numpy as np
from numpy.typing import NDArray

from bellyleaf.journal_reports.regression import FloatArray, fit_predictors

# One row per observed day and one column per ingredient.
Exposures = NDArray[np.bool_]

MIN_GROUP_DAY_COUNT = 5
FAMILY_WISE_ERROR_RATE = 0.05
MIN_AVERAGE_DIFFERENCE = 0.5
MIN_COMPANION_CORRELATION = 0.8
MAX_ASSOCIATION_COUNT = 5


def find_testable_columns(exposures: Exposures) -> NDArray[np.intp]:
    smaller_group_sizes = np.minimum(exposures.sum(axis=0), (~exposures).sum(axis=0))
    return np.flatnonzero(smaller_group_sizes >= MIN_GROUP_DAY_COUNT)


def find_associated_columns(
    day_numbers: NDArray[np.int64], comfort_scores: FloatArray, exposures: Exposures
) -> list[int]:
    """Return indices of columns of `exposures`, strongest evidence first.

    Each selected column becomes a covariate of the later tests, so that an ingredient is not
    selected only for sharing meals with an earlier one.
    """
    testable_columns = find_testable_columns(exposures)
    if testable_columns.size == 0:
        return []
    predictors = exposures[:, testable_columns].astype(np.float64)
    bonferroni_threshold = FAMILY_WISE_ERROR_RATE / testable_columns.size
    averages_with = comfort_scores @ predictors / predictors.sum(axis=0)
    averages_without = comfort_scores @ (1 - predictors) / (1 - predictors).sum(axis=0)

    selected_indices: list[int] = []
    while len(selected_indices) < MAX_ASSOCIATION_COUNT:
        covariates = predictors[:, selected_indices]
        fit = fit_predictors(day_numbers, comfort_scores, predictors, covariates)
        # Users see the plain averages, so these must differ in the direction of the effect.
        differences = (averages_with - averages_without) * np.sign(fit.effects)
        p_values = np.where(differences >= MIN_AVERAGE_DIFFERENCE, fit.p_values, 1)
        if p_values.min() > bonferroni_threshold:
            break
        selected_indices.append(int(p_values.argmin()))
    return [int(testable_columns[index]) for index in selected_indices]


def find_companion_columns(exposures: Exposures, column: int) -> list[int]:
    """Return the other columns whose days are too similar to those of `column` to separate."""
    varying_columns = np.flatnonzero(exposures.any(axis=0) & ~exposures.all(axis=0))
    correlations = np.corrcoef(exposures[:, column], exposures[:, varying_columns].T)[0, 1:]
    similar_columns = varying_columns[correlations >= MIN_COMPANION_CORRELATION]
    return [int(other_column) for other_column in similar_columns if other_column != column]
