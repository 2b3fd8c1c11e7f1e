def get_inbox(client):
    return client.get("/notifications").json()["results"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["unreadCount"]
