package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/go-chi/httprate"
	"github.com/rs/cors"

	"netloft/server/internal/domain"
)

type authenticatedHandlerFunc func(w http.ResponseWriter, r *http.Request, caller domain.Member) error

// requireAccount admits an active account, with or without an organisation.
func (a *API) requireAccount(handle authenticatedHandlerFunc) http.Handler {
	return a.adapt(func(w http.ResponseWriter, r *http.Request) error {
		scheme, accessToken, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return domain.Errorf(domain.CodeUnauthorized, "Authorization header has no Bearer token")
		}
		session, err := a.config.Auth.Authenticate(r.Context(), accessToken)
		if err != nil {
			return err
		}
		return handle(w, r, session.Member)
	})
}

// requireMember admits an active member of an organisation.
func (a *API) requireMember(handle authenticatedHandlerFunc) http.Handler {
	return a.requireAccount(func(w http.ResponseWriter, r *http.Request, caller domain.Member) error {
		if err := caller.CheckHasOrganisation(); err != nil {
			return err
		}
		return handle(w, r, caller)
	})
}

// newAddressLimiter returns middleware whose routes share one request count per client address.
func (a *API) newAddressLimiter() func(http.Handler) http.Handler {
	getKey := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(getClientAddress(r, a.config.TrustedProxies).String()), nil
	}
	rejectRequest := a.adapt(func(http.ResponseWriter, *http.Request) error {
		return domain.Errorf(domain.CodeRateLimited, "the limit for one client address is %d requests a minute",
			a.config.AuthRateLimit)
	})
	return httprate.LimitBy(a.config.AuthRateLimit, time.Minute, getKey, httprate.WithLimitHandler(rejectRequest))
}

// getClientAddress follows X-Forwarded-For from the right, for as long as the sender of an entry is a
// trusted proxy. The entries further left are the client's own claims.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	// RemoteAddr is always address:port on a TCP listener.
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	return address
}

func allowOrigins(origins []string, next http.Handler) http.Handler {
	// rs/cors reads an empty list as "every origin".
	if len(origins) == 0 {
		return next
	}
	return cors.New(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type"},
		MaxAge:         int(time.Hour.Seconds()),
	}).Handler(next)
}
