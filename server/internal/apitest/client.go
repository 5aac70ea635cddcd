package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"testing"

	"netloft/server/internal/auth"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// Object is a JSON object in a request.
type Object map[string]any

// With returns a copy of o with fields added or replaced.
func (o Object) With(fields Object) Object {
	merged := maps.Clone(o)
	maps.Copy(merged, fields)
	return merged
}

// RawBody is a request body that is sent as it is.
type RawBody string

// Client sends requests to one instance as one account, and checks each response against openapi.yaml.
type Client struct {
	auth.Tokens
	Email   string
	Address string

	headers    map[string]string
	httpClient *http.Client
}

func newClient(address string) Client {
	transport := &http.Transport{MaxIdleConnsPerHost: 16}
	return Client{Address: address, httpClient: &http.Client{Transport: transport, Timeout: expect.Timeout}}
}

// WithServer returns a client for the same account on another instance.
func (c Client) WithServer(server *Server) Client {
	c.Address, c.httpClient = server.Address, server.httpClient
	return c
}

func (c Client) WithAccessToken(accessToken string) Client {
	c.AccessToken = accessToken
	return c
}

func (c Client) WithHeaders(headers map[string]string) Client {
	c.headers = headers
	return c
}

// TrySend returns a network error instead of stopping the test, so any goroutine can call it.
func (c Client) TrySend(t *testing.T, method, path string, body any) (Response, error) {
	t.Helper()
	data, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(t.Context(), method, "http://"+c.Address+path, bytes.NewReader(data))
	if err != nil {
		return Response{}, err
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}

	received, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	responseBody, err := io.ReadAll(received.Body)
	if err := errors.Join(err, received.Body.Close()); err != nil {
		return Response{}, err
	}
	response := Response{Status: received.StatusCode, Header: received.Header, Body: responseBody, WasGzipped: received.Uncompressed}
	if err := validateResponse(request, response); err != nil && method != http.MethodOptions {
		t.Errorf("%s %s: status=%d breaks openapi.yaml: %v", method, path, response.Status, err)
	}
	return response, nil
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case RawBody:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}

func (c Client) Send(t *testing.T, method, path string, body any) Response {
	t.Helper()
	response, err := c.TrySend(t, method, path, body)
	expect.NoError(t, err)
	return response
}

func (c Client) Get(t *testing.T, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

func (c Client) Post(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// StartPost sends a request in the background. The returned function waits for its response.
func (c Client) StartPost(t *testing.T, path string, body any) (wait func() Response) {
	t.Helper()
	var response Response
	result := make(chan error, 1)
	go func() {
		var err error
		response, err = c.TrySend(t, http.MethodPost, path, body)
		result <- err
	}()
	return func() Response {
		expect.NoError(t, <-result)
		return response
	}
}

type Response struct {
	Status     int
	Header     http.Header
	Body       []byte
	WasGzipped bool
}

func (r Response) ExpectStatus(t *testing.T, expected int) Response {
	t.Helper()
	if r.Status != expected {
		t.Fatalf("expected status=%d, actual status=%d: %s", expected, r.Status, r.Body)
	}
	return r
}

func (r Response) ExpectError(t *testing.T, expectedStatus int, expectedCode domain.ErrorCode) domain.Error {
	t.Helper()
	actual := Decode[domain.Error](t, r.ExpectStatus(t, expectedStatus))
	expect.Equal(t, expectedCode, actual.Code)
	return actual
}

func Decode[Body any](t *testing.T, response Response) Body {
	t.Helper()
	var body Body
	expect.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}
