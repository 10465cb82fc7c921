from milepost.discovery import import_domain_modules


def test_suffix_matches_whole_words_only():
    names = {module.__name__ for module in import_domain_modules("views")}

    assert {"milepost.admin.queues.views", "milepost.admin.queues.note_views"} <= names
    assert "milepost.documents.previews" not in names
