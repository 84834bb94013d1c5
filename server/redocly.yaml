telemetry: off
extends: [recommended-strict]
rules:
  # The API is private.
  info-license: off
  # Every operation shares one default error response.
  operation-4xx-response: off
