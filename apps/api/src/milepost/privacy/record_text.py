"""The wording of the program record."""

from milepost.accounts.models import AccountStatus, ProgramType
from milepost.appointments.models import AppointmentStatus
from milepost.billing.models import PaymentStatus
from milepost.core.i18n import Text
from milepost.documents.models import DocumentStatus
from milepost.notes.models import NoteAuthor

TITLE = Text(en="Program record", es="Constancia del programa")
SCOPE = Text(
    en="This record lists the charges, payments, visits and documents in the provider’s account"
    " system for the period above. It is not a breath-test compliance report and contains no"
    " test results.",
    es="Esta constancia detalla los cargos, pagos, citas y documentos que figuran en el sistema"
    " del proveedor durante el período indicado. No es un informe de cumplimiento de pruebas de"
    " aliento y no contiene resultados de pruebas.",
)
FOOTER = Text(
    en="Account {number} · Not a breath-test compliance report.\n"
    "To confirm this record, call the provider at {phone}.",
    es="Cuenta {number} · No es un informe de cumplimiento de pruebas de aliento.\n"
    "Para confirmar esta constancia, llame al proveedor al {phone}.",
)
DATE_RANGE = Text(en="{start} to {end}", es="Del {start} al {end}")

HOLDER = Text(en="Account holder", es="Titular")
ACCOUNT = Text(en="Account number", es="Número de cuenta")
CASE_NUMBER = Text(
    en="Case number (as given by the holder)", es="Número de caso (según el titular)"
)
PROGRAM = Text(en="Program", es="Programa")
ACCOUNT_STATUS = Text(en="Account status", es="Estado de la cuenta")
TERM = Text(en="Term (end date estimated)", es="Plazo (fecha final estimada)")
ISSUED = Text(en="Issued", es="Emitida")

SUMMARY = Text(en="Summary of the period", es="Resumen del período")
OPENING_BALANCE = Text(en="Balance at start", es="Saldo al inicio")
CHARGES = Text(en="Charges and adjustments", es="Cargos y ajustes")
PAYMENTS = Text(en="Payments, net of refunds", es="Pagos, menos reembolsos")
CLOSING_BALANCE = Text(en="Balance at end", es="Saldo al final")
VISITS = Text(en="Visits", es="Citas")
VISIT_COUNTS = Text(
    en="Attended: {attended} · Missed: {missed} · Booked: {booked}",
    es="Asistió: {attended} · No asistió: {missed} · Programadas: {booked}",
)
DOCUMENTS = Text(en="Documents uploaded", es="Documentos enviados")

STATEMENT = Text(en="Itemized statement", es="Estado de cuenta detallado")
CODE_PURCHASES = Text(
    en="Unlock code purchases (paid apart from the balance)",
    es="Compras de códigos de desbloqueo (aparte del saldo)",
)
NOTES = Text(en="Notes", es="Notas")

DATE = Text(en="Date", es="Fecha")
DATE_AND_TIME = Text(en="Date and time", es="Fecha y hora")
DESCRIPTION = Text(en="Description", es="Descripción")
CONFIRMATION = Text(en="Confirmation", es="Confirmación")
AMOUNT = Text(en="Amount", es="Monto")
BALANCE = Text(en="Balance", es="Saldo")
STATUS = Text(en="Status", es="Estado")
VISIT = Text(en="Visit", es="Cita")
CENTER = Text(en="Service center", es="Centro de servicio")
DOCUMENT = Text(en="Document", es="Documento")
REFERENCE = Text(en="Reference", es="Referencia")
AUTHOR = Text(en="From", es="De")
NOTE = Text(en="Note", es="Nota")

PROGRAM_NAMES = {
    ProgramType.interlock: Text(en="Ignition interlock", es="Bloqueo de encendido"),
    ProgramType.mobile: Text(en="Mobile breath test", es="Prueba de aliento móvil"),
    ProgramType.checkin: Text(en="Check-in", es="Control presencial"),
}
ACCOUNT_STATUSES = {
    AccountStatus.enrolling: Text(en="Enrolling", es="En inscripción"),
    AccountStatus.pending_install: Text(en="Awaiting first visit", es="Primera cita pendiente"),
    AccountStatus.active: Text(en="Active", es="Activa"),
    AccountStatus.suspended: Text(en="Suspended", es="Suspendida"),
    AccountStatus.closed: Text(en="Closed", es="Cerrada"),
}
PAYMENT_STATUSES = {
    PaymentStatus.succeeded: Text(en="Paid", es="Pagado"),
    PaymentStatus.refunded: Text(en="Refunded", es="Reembolsado"),
}
VISIT_STATUSES = {
    AppointmentStatus.booked: Text(en="Booked", es="Programada"),
    AppointmentStatus.rescheduled: Text(en="Booked", es="Programada"),
    AppointmentStatus.cancelled: Text(en="Canceled", es="Cancelada"),
    AppointmentStatus.completed: Text(en="Attended", es="Asistió"),
    AppointmentStatus.no_show: Text(en="Missed", es="No asistió"),
}
DOCUMENT_STATUSES = {
    DocumentStatus.uploaded: Text(en="In review", es="En revisión"),
    DocumentStatus.accepted: Text(en="Accepted", es="Aceptado"),
    DocumentStatus.rejected: Text(en="Not accepted", es="No aceptado"),
}
REPLACED = Text(en="Replaced", es="Reemplazado")
NOTE_AUTHORS = {
    NoteAuthor.client: Text(en="Client", es="Cliente"),
    NoteAuthor.staff: Text(en="Provider", es="Proveedor"),
}
