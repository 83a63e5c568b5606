#!/bin/sh
# An Xcode build phase. LINK_HOST is fixed by `pod install`, so it can be unset or out of date.

[ "$CONFIGURATION" = Debug ] && exit 0

if ! tr -d '[:space:]' < "$SRCROOT/../app.settings.json" | grep -qF "\"linkHost\":\"${LINK_HOST:-unset.invalid}\""; then
  echo "error: A release build needs linkHost in app.settings.json. Set it, then run pod install again." >&2
  exit 1
fi
