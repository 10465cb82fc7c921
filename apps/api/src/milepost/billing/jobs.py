"""The jobs that billing services defer. Their handlers are in the `*tasks.py` modules."""

from milepost.core.jobs import Job, JobPriority

CHARGE_PAYMENT = Job("billing.charge_payment", JobPriority.interactive)
CHARGE_AUTOPAY = Job("billing.charge_autopay", JobPriority.bulk)
RECONCILE_PAYMENT = Job("billing.reconcile_payment")
REFUND_PAYMENT = Job("billing.refund_payment")
SEND_RECEIPT = Job("billing.send_receipt")
DELETE_CARD = Job("billing.delete_card")
ISSUE_UNLOCK_CODE = Job("billing.issue_unlock_code", JobPriority.interactive)
REVOKE_UNLOCK_CODE = Job("billing.revoke_unlock_code")
POST_MONTHLY_FEES = Job("billing.post_monthly_fees", JobPriority.bulk)
SEND_BILL_NOTICES = Job("billing.send_bill_notices", JobPriority.bulk)
RUN_AUTOPAY = Job("billing.run_autopay", JobPriority.backlog)
SEND_AUTOPAY_NOTICES = Job("billing.send_autopay_notices", JobPriority.bulk)
