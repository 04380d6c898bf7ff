from dev.demo.devices import find_device
from dev.homes import Home, JsonObject

BEDTIME = {"name": "Bedtime", "days": [0, 1, 2, 3, 4], "start": "21:00", "end": "07:00"}
HOMEWORK = {"name": "Homework", "days": [1, 2, 3, 4], "start": "16:00", "end": "18:00"}
LIGHTS_OUT = {"name": "Lights out", "days": list(range(7)), "start": "23:00", "end": "06:30"}
DINNER = {**LIGHTS_OUT, "name": "Dinner", "start": "18:00", "end": "19:00", "enabled": False}

# Name, host names and schedules.
PROFILES: list[tuple[str, list[str], list[JsonObject]]] = [
    ("Kids", ["Kids-iPad", "Fire-Tablet", "Nintendo-Switch"], [BEDTIME, HOMEWORK]),
    ("Teens", ["Galaxy-S24", "School-Chromebook", "Xbox-Series-S"], [LIGHTS_OUT, DINNER]),
    ("Parents", ["iPhone", "MacBook-Air", "Work-ThinkPad"], []),
]


async def create_profiles(home: Home) -> None:
    for name, host_names, schedules in PROFILES:
        device_ids = [find_device(home, host_name)["id"] for host_name in host_names]
        profile = await home.send("POST", "/profiles", {"name": name, "deviceIds": device_ids})
        for schedule in schedules:
            await home.send("POST", f"/profiles/{profile['id']}/schedules", schedule)
