import pytest

from milepost.notifications.opt_out import is_opt_out_request


@pytest.mark.parametrize(
    "body",
    [
        "STOP",
        " Stop. ",
        "stop all",
        "Unsubscribe",
        "CANCEL",
        "end",
        "quit",
        "revoke",
        "opt-out",
        "Please stop texting me 🙏",
        "¡ALTO!",
        "Baja, por favor",
        "detén los mensajes",
    ],
)
def test_opt_out_request_is_recognized(body):
    assert is_opt_out_request(body)


@pytest.mark.parametrize(
    "body", ["", "👍", "Thanks", "Cancel my visit", "I'll stop by at 3", "Don't stop", "¿Para mí?"]
)
def test_other_text_is_not_an_opt_out_request(body):
    assert not is_opt_out_request(body)
