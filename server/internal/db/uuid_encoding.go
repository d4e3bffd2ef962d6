package db

import (
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoding sends a uuid.UUID as its 16 bytes. By default, pgx formats it as text through
// driver.Valuer and parses that text, which dominates the cost of encoding a batch of positions.
func registerUUIDEncoding(typeMap *pgtype.Map) {
	planEncoding := func(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
		id, isUUID := value.(uuid.UUID)
		return &uuidEncodePlan{}, pgtype.UUID{Bytes: id, Valid: true}, isUUID
	}
	typeMap.TryWrapEncodePlanFuncs = slices.Insert(typeMap.TryWrapEncodePlanFuncs, 0, planEncoding)
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) {
	p.next = next
}

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
