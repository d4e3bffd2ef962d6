package job

import (
	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/contact"
	"vaiven/internal/text"
)

// normalizeRequest normalizes the texts of request and checks the fields that do not affect the price.
func normalizeRequest(request *api.JobRequest, phoneRegion string) error {
	request.PickupText = text.NormalizeOptional(request.PickupText)
	request.DropText = text.Normalize(request.DropText)
	switch {
	case request.Type != api.JobTypeFood && request.PickupText == nil:
		return apperror.NewFieldError("pickupText")
	case request.DropText == "":
		return apperror.NewFieldError("dropText")
	case request.Type == api.JobTypeRide && request.RideClass == nil:
		return apperror.NewFieldError("rideClass")
	case request.Type == api.JobTypeParcel && request.Parcel != nil:
		return normalizeRecipient(request.Parcel, phoneRegion)
	default:
		return nil
	}
}

func normalizeRecipient(parcel *api.ParcelInput, phoneRegion string) error {
	if err := text.NormalizeRequired("parcel.recipientName", &parcel.RecipientName); err != nil {
		return err
	}
	phone, err := contact.NormalizePhone(parcel.RecipientPhone, phoneRegion)
	if err != nil {
		return contact.ErrInvalidPhone.WithField("parcel.recipientPhone")
	}
	parcel.RecipientPhone = phone
	return nil
}

func buildQuoteRequest(request api.JobRequest) api.QuoteRequest {
	quoteRequest := api.QuoteRequest{
		Type:      request.Type,
		PickupLat: request.PickupLat,
		PickupLng: request.PickupLng,
		DropLat:   request.DropLat,
		DropLng:   request.DropLng,
		RideClass: request.RideClass,
		Food:      request.Food,
	}
	if request.Parcel != nil {
		quoteRequest.Parcel = &api.ParcelQuoteInput{Size: request.Parcel.Size}
	}
	return quoteRequest
}
