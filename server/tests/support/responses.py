def get_error(response):
    """Return the status and the error code, to be compared as one value."""
    return response.status_code, response.json().get("code")


def count_statuses(responses, status_code):
    return sum(response.status_code == status_code for response in responses)
