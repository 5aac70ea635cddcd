module netloft/server

go 1.26.0
