def run_cli() -> None:
    # Imported here, since the helper process imports the main module again and needs no command.
    from milepost.cli import app

    app()


if __name__ == "__main__":
    run_cli()
