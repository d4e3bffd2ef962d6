package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestUploadFile_IdentifiesHEICByItsBytes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	response := server.createAccount("Ana").requestUpload([]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"))

	requireError(t, response, http.StatusUnsupportedMediaType, "unsupported_image")
	assert.Zero(t, server.countUploadedFiles())
}

func TestUploadFile_RejectsFileOver10Megabytes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	response := server.createAccount("Ana").requestUpload(make([]byte, 10<<20+1))

	requireError(t, response, http.StatusRequestEntityTooLarge, "image_too_large")
	assert.Zero(t, server.countUploadedFiles())
}

func TestUploadFile_LimitsUnclaimedUploadsPerAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	uploader := server.createAccount("Ana")
	server.executeSQL(`INSERT INTO uploads (url, owner_id, created_at) SELECT generate_series(1, 100), $1, $2`, uploader.ID, testStartTime)

	requireError(t, uploader.requestUpload(nil), http.StatusTooManyRequests, "too_many_uploads")
}

func TestGetFile_ServesUnreferencedUploadOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	uploader := server.createAccount("Ana")

	url := uploader.uploadImage()

	requireSuccess(t, server.downloadFile(uploader.ClientWithResponses, url))
	requireError(t, server.downloadFile(server.createAccount("Bruno").ClientWithResponses, url), http.StatusNotFound, "not_found")
}

func TestGetFile_ServesMenuImagePubliclyAndCacheably(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	owner := server.registerRestaurant("El Fogón", 0)
	url := owner.uploadImage()
	owner.updateItem(owner.addDish("Chivito").ID, api.MenuItemUpdate{ImageURL: nullable.NewNullableWithValue(url)})

	header := requireSuccess(t, server.downloadFile(server.anonymous, url)).HTTPResponse.Header

	assert.Equal(t, "image/jpeg", header.Get("Content-Type"))
	assert.Contains(t, header.Get("Cache-Control"), "public")
}

func TestGetFile_ServesPickupPhotoOnlyToParties(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createAcceptedJob(buildParcelRequest(), server.createOnlinePartner(100))
	url := parcel.driver.uploadImage()
	requireSuccess(t, must(parcel.driver.PickUpDeliveryWithResponse(t.Context(), parcel.ID, api.PickupRequest{PickupPhotoURL: &url})))
	server.runScheduledTasks()

	response := requireSuccess(t, server.downloadFile(parcel.customer.ClientWithResponses, url))

	assert.Equal(t, "private, no-store", response.HTTPResponse.Header.Get("Cache-Control"))
	requireError(t, server.downloadFile(server.createAccount("Bruno").ClientWithResponses, url), http.StatusNotFound, "not_found")
	requireError(t, server.downloadFile(server.anonymous, url), http.StatusUnauthorized, "unauthenticated")
}

func TestUpdateRestaurant_RejectsAnotherAccountsUpload(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	url := server.createAccount("Ana").uploadImage()

	response := server.registerRestaurant("El Fogón", 0).requestUpdate(api.RestaurantUpdate{ImageURL: nullable.NewNullableWithValue(url)})

	requireError(t, response, http.StatusBadRequest, "unknown_upload")
}

func TestUploadCleanup_RemovesUnclaimedUploadAfterOneDay(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createAccount("Ana").uploadImage()

	server.advanceClock(23 * time.Hour)
	assert.Equal(t, 1, server.countUploadedFiles())

	server.advanceClock(time.Hour)
	assert.Zero(t, server.countUploadedFiles())
}

func TestUploadCleanup_KeepsImageUntilItsReferenceIsRemoved(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	owner := server.registerRestaurant("El Fogón", 0)
	requireSuccess(t, owner.requestUpdate(api.RestaurantUpdate{ImageURL: nullable.NewNullableWithValue(owner.uploadImage())}))

	server.advanceClock(48 * time.Hour)
	assert.Equal(t, 1, server.countUploadedFiles())

	requireSuccess(t, owner.requestUpdate(api.RestaurantUpdate{ImageURL: nullable.NewNullNullable[string]()}))
	server.runScheduledTasks()
	assert.Zero(t, server.countUploadedFiles())
}
