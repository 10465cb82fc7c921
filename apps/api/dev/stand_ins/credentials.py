API_KEY = "stand-in-api-key-for-local-development"
WEBHOOK_SECRET = "whsec_c3RhbmQtaW4td2ViaG9vay1zZWNyZXQtZm9yLWRldmVsb3BtZW50"
