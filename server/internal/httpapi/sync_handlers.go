package httpapi

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strconv"

	"netloft/server/internal/domain"
	"netloft/server/internal/pull"
)

type operationResponse struct {
	Records *domain.Records `json:"records,omitempty"`
}

// batchRequest leaves each operation encoded, so that an invalid one fails alone.
type batchRequest struct {
	Operations []json.RawMessage `json:"operations" validate:"required,max=500"`
}

type batchResponse struct {
	Results []operationResult `json:"results"`
}

type operationResult struct {
	Status int `json:"status"`
	*domain.Error
}

func (a *API) getSyncPage(w http.ResponseWriter, r *http.Request, caller domain.Member) error {
	// r.URL.Query would drop a malformed cursor, and the first page would pass for the next one.
	query, err := url.ParseQuery(r.URL.RawQuery)
	if err != nil {
		return domain.Errorf(domain.CodeMalformedRequest, "query string is not URL-encoded")
	}
	pageSize, err := parsePageSize(query)
	if err != nil {
		return err
	}
	page, err := a.config.Pull.GetPage(r.Context(), caller, query.Get("since"), pageSize)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, page)
}

func parsePageSize(query url.Values) (int64, error) {
	if query.Get("limit") == "" {
		return pull.MaxPageSize, nil
	}
	pageSize, err := strconv.ParseInt(query.Get("limit"), 10, 64)
	if err != nil || pageSize < 1 || pageSize > pull.MaxPageSize {
		return 0, domain.FieldErrorf(domain.CodeValidationFailed, "limit", "limit must be an integer from 1 to %d", pull.MaxPageSize)
	}
	return pageSize, nil
}

func (a *API) applyOperation(w http.ResponseWriter, r *http.Request, caller domain.Member) error {
	operation, err := readJSON(w, r, maxBodyBytes)
	if err != nil {
		return err
	}
	results, err := a.config.Outbox.Apply(r.Context(), caller, []json.RawMessage{operation})
	if err != nil {
		return err
	}
	result := results[0]
	if result.Error != nil {
		return result.Error
	}
	var response operationResponse
	if result.Changes != nil {
		response.Records = new(result.Changes.PrepareResponse(caller.ID))
	}
	return writeJSON(w, http.StatusOK, response)
}

func (a *API) applyOperationBatch(w http.ResponseWriter, r *http.Request, caller domain.Member) error {
	request, err := decodeRequest[batchRequest](w, r, maxBatchBodyBytes)
	if err != nil {
		return err
	}
	results, err := a.config.Outbox.Apply(r.Context(), caller, request.Operations)
	if err != nil {
		return err
	}
	response := batchResponse{Results: make([]operationResult, len(results))}
	for index, result := range results {
		response.Results[index] = operationResult{Status: http.StatusOK}
		if result.Error != nil {
			response.Results[index] = operationResult{Status: getStatus(result.Error.Code), Error: result.Error}
		}
	}
	return writeJSON(w, http.StatusOK, response)
}
