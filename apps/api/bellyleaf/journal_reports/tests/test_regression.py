import numpy as np
import pytest

from bellyleaf.journal_reports.regression import AUTOCORRELATIONS, fit_predictors

DAY_NUMBERS = np.array([0, 1, 2, 4, 5, 6, 7, 11, 12, 13, 15, 16, 17, 18])
SCORES = np.array([4, 5, 4, 4, 2, 2, 1, 2, 3, 2, 4, 4, 5, 5], dtype=float)
PREDICTOR = np.array([1, 0, 1, 0, 1, 0, 1, 0, 0, 1, 0, 1, 0, 0], dtype=float)


def fit_with_full_matrices(autocorrelation):
    """Return the restricted log-likelihood and the effect, by the textbook formulas."""
    design = np.column_stack([np.ones(len(SCORES)), PREDICTOR])
    correlation = autocorrelation ** np.abs(np.subtract.outer(DAY_NUMBERS, DAY_NUMBERS))
    precision = np.linalg.inv(correlation)
    information = design.T @ precision @ design
    coefficients = np.linalg.solve(information, design.T @ precision @ SCORES)
    residuals = SCORES - design @ coefficients
    degrees_of_freedom = len(SCORES) - 2
    variance = residuals @ precision @ residuals / degrees_of_freedom
    log_determinant = np.log(np.linalg.det(correlation) * np.linalg.det(information))
    return -0.5 * (degrees_of_freedom * np.log(variance) + log_determinant), coefficients[1]


def test_fit_across_gaps_equals_generalized_least_squares_with_full_matrices():
    expected_values = max(fit_with_full_matrices(value) for value in AUTOCORRELATIONS)

    fit = fit_predictors(DAY_NUMBERS, SCORES, PREDICTOR[:, np.newaxis], np.empty((len(SCORES), 0)))

    assert (fit.log_likelihoods[0], fit.effects[0]) == pytest.approx(expected_values)
