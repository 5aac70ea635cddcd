// Package tests exercises the whole server over HTTP, on real PostgreSQL and SMTP. Every response is
// checked against openapi.yaml.
package tests
