package fleet

import (
	"context"

	"github.com/google/uuid"
)

// Service is the entry point of the package.
type Service struct{}

// ActivateInvite joins the fleet that invited verifiedPhone.
func (s *Service) ActivateInvite(ctx context.Context, profileID uuid.UUID, verifiedPhone string) error {
	return nil
}
