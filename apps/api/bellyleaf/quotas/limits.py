from bellyleaf.accounts.models import Plan
from bellyleaf.quotas.models import LimitType

DAILY_LIMITS = {
    Plan.FREE: {LimitType.ANALYSES: 5, LimitType.EXPLANATIONS: 3, LimitType.AI_POSTS: 5},
    Plan.PREMIUM: {LimitType.ANALYSES: 100, LimitType.EXPLANATIONS: 100, LimitType.AI_POSTS: 20},
}
