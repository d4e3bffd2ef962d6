package driver

import (
	"context"

	"github.com/google/uuid"
)

// Service is the entry point of the package.
type Service struct{}

// EndSession stops offers to the device of sessionID.
func (s *Service) EndSession(ctx context.Context, profileID, sessionID uuid.UUID) error { return nil }
