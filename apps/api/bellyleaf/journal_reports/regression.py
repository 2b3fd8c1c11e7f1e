"""Linear regression with AR(1) errors for a daily series with gaps. See docs/reports.md."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

# scipy.stats has the same t distribution, but importing it takes about 50 MB more memory.
from scipy.special import stdtr

FloatArray = NDArray[np.float64]

AUTOCORRELATIONS = np.linspace(0, 0.9, 10)
# The variance of rounding to a whole number. It bounds the t statistic of a perfect fit.
MIN_ERROR_VARIANCE = 1 / 12
EPSILON = 1e-9


class Fit(NamedTuple):
    """Each array has one value per predictor."""

    effects: FloatArray
    p_values: FloatArray
    log_likelihoods: FloatArray


def fit_predictors(
    day_numbers: NDArray[np.int64],
    scores: FloatArray,
    predictors: FloatArray,
    covariates: FloatArray,
) -> Fit:
    """Regress `scores` on `covariates` and one column of `predictors` at a time.

    Each column gets the autocorrelation with its highest restricted likelihood (REML).
    Every argument has one row per day, and `day_numbers` must increase strictly.
    """
    covariates = np.column_stack([np.ones(len(scores)), covariates])
    # The infinite first gap makes the first day independent.
    day_gaps = np.diff(day_numbers, prepend=-np.inf)
    fits = [
        _fit_least_squares(autocorrelation**day_gaps, scores, predictors, covariates)
        for autocorrelation in AUTOCORRELATIONS
    ]
    best_indices = np.argmax([fit.log_likelihoods for fit in fits], axis=0)
    return Fit(*np.choose(best_indices, np.array(fits)))


def _fit_least_squares(
    correlations: FloatArray, scores: FloatArray, predictors: FloatArray, covariates: FloatArray
) -> Fit:
    """Generalized least squares. `correlations` relates each day's error to the previous row's."""
    degrees_of_freedom = len(scores) - covariates.shape[1] - 1

    # With the covariates projected out, each predictor needs only a regression of y on x.
    basis, triangular_factor = np.linalg.qr(_whiten_columns(covariates, correlations))
    x = _whiten_columns(predictors, correlations)
    y = _whiten_columns(scores[:, np.newaxis], correlations)
    x -= basis @ (basis.T @ x)
    y -= basis @ (basis.T @ y)

    # The sum is zero for a predictor that equals a covariate.
    x_square_sums = np.maximum((x**2).sum(axis=0), EPSILON)
    effects = (x * y).sum(axis=0) / x_square_sums
    residuals = y - x * effects
    error_variances = np.maximum((residuals**2).sum(axis=0) / degrees_of_freedom, EPSILON)

    # The classical variance is too small when a rare predictor coincides with a few extreme scores,
    # and the robust (HC2) one when its few scores happen to be equal. The larger one is used.
    classical_variances = np.maximum(error_variances, MIN_ERROR_VARIANCE) / x_square_sums
    leverages = (basis**2).sum(axis=1, keepdims=True) + x**2 / x_square_sums
    day_variances = residuals**2 / np.maximum(1 - leverages, EPSILON)
    robust_variances = (x**2 * day_variances).sum(axis=0) / x_square_sums**2
    t_statistics = effects / np.sqrt(np.maximum(classical_variances, robust_variances))

    log_likelihoods = -0.5 * (
        degrees_of_freedom * np.log(error_variances)
        + np.log(1 - correlations**2).sum()
        + np.log(np.diag(triangular_factor) ** 2).sum()
        + np.log(x_square_sums)
    )
    return Fit(effects, 2 * stdtr(degrees_of_freedom, -np.abs(t_statistics)), log_likelihoods)


def _whiten_columns(columns: FloatArray, correlations: FloatArray) -> FloatArray:
    """Apply the Prais-Winsten transformation, which makes AR(1) errors independent."""
    weights = correlations[:, np.newaxis]
    innovations = columns - weights * np.roll(columns, 1, axis=0)
    return np.asarray(innovations / np.sqrt(1 - weights**2))
