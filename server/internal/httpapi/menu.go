package httpapi

import (
	"context"

	"vaiven/api"
)

// GetMenu handles GET /restaurants/{id}/menu.
func (h *Handler) GetMenu(ctx context.Context, request api.GetMenuRequestObject) (api.GetMenuResponseObject, error) {
	menu, err := h.Restaurants.GetMenu(ctx, getProfileID(ctx), request.ID)
	return api.GetMenu200JSONResponse(menu), err
}

// CreateMenuCategory handles POST /restaurants/{id}/categories.
func (h *Handler) CreateMenuCategory(ctx context.Context, request api.CreateMenuCategoryRequestObject) (api.CreateMenuCategoryResponseObject, error) {
	category, err := h.Restaurants.CreateCategory(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.CreateMenuCategory201JSONResponse(category), err
}

// UpdateMenuCategory handles PATCH /categories/{id}.
func (h *Handler) UpdateMenuCategory(ctx context.Context, request api.UpdateMenuCategoryRequestObject) (api.UpdateMenuCategoryResponseObject, error) {
	category, err := h.Restaurants.UpdateCategory(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.UpdateMenuCategory200JSONResponse(category), err
}

// DeleteMenuCategory handles DELETE /categories/{id}.
func (h *Handler) DeleteMenuCategory(ctx context.Context, request api.DeleteMenuCategoryRequestObject) (api.DeleteMenuCategoryResponseObject, error) {
	return api.DeleteMenuCategory204Response{}, h.Restaurants.DeleteCategory(ctx, getProfileID(ctx), request.ID)
}

// CreateMenuItem handles POST /categories/{id}/items.
func (h *Handler) CreateMenuItem(ctx context.Context, request api.CreateMenuItemRequestObject) (api.CreateMenuItemResponseObject, error) {
	item, err := h.Restaurants.CreateItem(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.CreateMenuItem201JSONResponse(item), err
}

// UpdateMenuItem handles PATCH /menu-items/{id}.
func (h *Handler) UpdateMenuItem(ctx context.Context, request api.UpdateMenuItemRequestObject) (api.UpdateMenuItemResponseObject, error) {
	item, err := h.Restaurants.UpdateItem(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.UpdateMenuItem200JSONResponse(item), err
}

// DeleteMenuItem handles DELETE /menu-items/{id}.
func (h *Handler) DeleteMenuItem(ctx context.Context, request api.DeleteMenuItemRequestObject) (api.DeleteMenuItemResponseObject, error) {
	return api.DeleteMenuItem204Response{}, h.Restaurants.DeleteItem(ctx, getProfileID(ctx), request.ID)
}
