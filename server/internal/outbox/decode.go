package outbox

import (
	"encoding/json"
	"time"

	"netloft/server/internal/domain"
	"netloft/server/internal/validation"
)

type envelope struct {
	ID        string          `json:"id" validate:"required,uuid4"`
	Op        string          `json:"op" validate:"required"`
	Payload   json.RawMessage `json:"payload" validate:"required,json_object"`
	CreatedAt time.Time       `json:"createdAt" validate:"required,timestamp"`
	Version   *int            `json:"version" validate:"omitnil,min=1,max=2147483647"`
}

// decodeOperation returns a valid ID even with an error, so that an invalid operation's outcome can
// be looked up and stored. The ID is empty when data has no valid one.
func decodeOperation(data []byte) (domain.Operation, error) {
	var fields envelope
	err := validation.DecodeObject(data, &fields)
	operation := domain.Operation{CreatedAt: fields.CreatedAt, Version: fields.Version}
	if validation.IsID(fields.ID) {
		operation.ID = fields.ID
	}
	if err != nil {
		return operation, err
	}
	if operation.Payload, err = domain.NewPayload(fields.Op); err != nil {
		return operation, err
	}
	return operation, validation.DecodeObject(fields.Payload, operation.Payload)
}
