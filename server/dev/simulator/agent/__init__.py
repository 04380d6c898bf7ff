"""The USP Agent: the WebSocket, the handling of requests, and notifications."""
