"""The asynchronous commands of the data model."""
